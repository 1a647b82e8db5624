const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_START = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DOCUMENTS = `    // Records and media stay out of iCloud and computer backups.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

/** iOS has no manifest flag like Android's allowBackup, so the folder is flagged at each launch. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_START.test(contents)) throw new Error('AppDelegate has no launch method to extend');
    if (!contents.includes(EXCLUDE_DOCUMENTS)) {
      mod.modResults.contents = contents.replace(LAUNCH_START, `$&${EXCLUDE_DOCUMENTS}`);
    }
    return mod;
  });
