// expo-sqlite keeps its databases in Documents/SQLite, which iOS backs up unless it is marked as
// excluded. No Expo module sets that mark, so the app delegate does, at every launch.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The first line of `didFinishLaunchingWithOptions`: before any JavaScript opens the database.
const LAUNCH = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUDE_DATABASE_FOLDER = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(values)
    } catch {
      NSLog("The database could not be excluded from backups: %@", error.localizedDescription)
    }`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if a later template lacks the line, so the exclusion cannot be lost unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE_FOLDER,
      tag: 'no-icloud-backup',
      anchor: LAUNCH,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
