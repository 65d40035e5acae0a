// The import rules of docs/architecture.md.
const MOBILE = '^apps/mobile/src';
const SERVER = '^apps/server/src';
const TEST_FILES = '\\.test\\.tsx?$|/testing/';
const DEVICE_LIBRARIES =
  'node_modules/(expo-[^/]+|@expo/ui|react-native-maps|react-native-android-widget|@react-native-async-storage)/';

const rules = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'product-excludes-tooling',
    from: { path: '^(apps|packages)/', pathNot: TEST_FILES },
    to: { path: `^(dev|test|bench)/|^(apps|packages)/.*(${TEST_FILES})` },
  },
  {
    name: 'apps-are-separate',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'base-packages-stand-alone',
    from: { path: '^packages/(contracts|geometry)/', pathNot: TEST_FILES },
    to: { path: '^(apps|packages)/', pathNot: '^packages/$1/' },
  },
  {
    name: 'packages-use-base-packages',
    from: { path: '^packages/([^/]+)/', pathNot: TEST_FILES },
    to: { path: '^(apps|packages)/', pathNot: '^packages/($1|contracts|geometry)/' },
  },
  {
    name: 'packages-do-no-io',
    from: { path: '^packages/', pathNot: TEST_FILES },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'phone-excludes-routing-engine',
    from: { path: MOBILE },
    to: { path: '^packages/routing-engine/' },
  },
  {
    name: 'phone-shared-is-lowest',
    from: { path: `${MOBILE}/shared/` },
    to: { path: `${MOBILE}/(features|adapters|bootstrap)/` },
  },
  {
    name: 'adapters-are-injected',
    from: { path: `${MOBILE}/(features|bootstrap)/`, pathNot: TEST_FILES },
    to: { path: `${MOBILE}/adapters/` },
  },
  {
    name: 'adapters-use-only-shared',
    from: { path: `${MOBILE}/adapters/`, pathNot: TEST_FILES },
    to: { path: `${MOBILE}/(features|bootstrap)/` },
  },
  {
    name: 'features-exclude-bootstrap',
    from: { path: `${MOBILE}/features/`, pathNot: TEST_FILES },
    to: { path: `${MOBILE}/bootstrap/` },
  },
  {
    name: 'device-libraries-stay-in-adapters',
    from: { path: MOBILE, pathNot: [`${MOBILE}/adapters/`, TEST_FILES] },
    to: { path: DEVICE_LIBRARIES },
  },
  {
    name: 'features-meet-at-index',
    from: { path: '^(apps/[^/]+/src/features)/([^/]+)/', pathNot: TEST_FILES },
    to: { path: '^$1/', pathNot: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'] },
  },
  {
    name: 'controllers-call-services',
    from: { path: `${SERVER}/.*\\.controller\\.ts$` },
    to: { path: '\\.repository\\.ts$' },
  },
  {
    name: 'services-exclude-controllers',
    from: { path: `${SERVER}/.*\\.service\\.ts$` },
    to: { path: '\\.controller\\.ts$' },
  },
  {
    name: 'repositories-are-lowest',
    from: { path: `${SERVER}/.*\\.repository\\.ts$` },
    to: { path: '\\.(controller|service)\\.ts$' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
