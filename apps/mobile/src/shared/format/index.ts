export * from '@fernmile/formatting';
