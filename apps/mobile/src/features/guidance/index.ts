export { ResumeGuidancePrompt } from './components/ResumeGuidancePrompt';
export { GuidanceServiceContext, useIsGuiding } from './hooks/useGuidanceService';
export { NavigationScreen } from './screens/NavigationScreen';
export { TripSummaryScreen } from './screens/TripSummaryScreen';
export { createGuidanceService, type GuidanceService } from './services/guidanceService';
