const TEST_FILE = '\\.test\\.tsx?$';
const DEVICE_LIBRARY =
  'node_modules/(expo|expo-[^/]+|react-native-(mmkv|video|vision-camera)|@react-native-documents|@react-native-community/datetimepicker)/';

const RULES = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'source-imports-no-development-code',
    from: { path: '/src/|^apps/mobile/index\\.ts$', pathNot: TEST_FILE },
    to: { path: '^(apps|packages)/[^/]+/(dev|test|benchmark|evaluation)/|^apps/preview/' },
  },
  {
    name: 'only-entry-points-import-adapters',
    from: { pathNot: '^apps/mobile/(index\\.ts$|src/adapters/)|^apps/preview/dev/preview-services\\.ts$' },
    to: { path: '^apps/mobile/src/adapters/' },
  },
  {
    name: 'only-adapters-import-device-libraries',
    from: { path: '^apps/mobile/(src|dev)/', pathNot: '^apps/mobile/src/adapters/' },
    to: { path: DEVICE_LIBRARY },
  },
  {
    name: 'shared-layers-import-no-feature',
    from: { path: '^apps/mobile/src/(adapters|api|services|storage|ui)/', pathNot: TEST_FILE },
    to: { path: '^apps/mobile/src/(app|features)/' },
  },
  { name: 'packages-import-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'phone-imports-no-server-code',
    from: { path: '^apps/mobile/src/', pathNot: TEST_FILE },
    to: { path: '^apps/server/|^packages/script-parser/' },
  },
];

module.exports = {
  forbidden: RULES.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(ios|android|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
