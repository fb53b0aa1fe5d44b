const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE_DOWNLOADS = `var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? downloads.setResourceValues(noBackup)

    `;

/** A config plugin: expo-file-system cannot set this flag. On Android, the backup rules already leave files out. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LAUNCH_END)) throw new Error('The AppDelegate template has changed.');
    if (!contents.includes(EXCLUDE_DOWNLOADS)) project.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_DOWNLOADS + LAUNCH_END);
    return project;
  });
