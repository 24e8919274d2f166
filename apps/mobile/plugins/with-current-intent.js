const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    // Android restores an activity with the intent that first launched it, which would import the same PDF again.
    tag: 'ignore-replayed-intent',
    anchor: /override fun onCreate\(/,
    offset: 1,
    comment: '    //',
    newSrc: `    val isLaunchedFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromHistory) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`,
  },
  {
    // A restored activity receives a new intent before JavaScript runs, and React Native drops that event.
    tag: 'store-new-intent',
    anchor: /override fun onCreate\(/,
    offset: 0,
    comment: '  //',
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Makes `Linking.getInitialURL` on Android return the PDF that the user has just opened, and no earlier one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    const mainActivity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      mainActivity.contents = CodeGenerator.mergeContents({ src: mainActivity.contents, ...insertion }).contents;
    }
    return modConfig;
  });
