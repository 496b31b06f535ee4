const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

/**
 * Android 11 and earlier read backup_rules; later versions read data_extraction_rules.
 * @param {string[]} directories
 * @returns {Record<string, object>}
 */
function buildRulesByResourceName(directories) {
  const rules = { exclude: directories.map((directory) => ({ $: { domain: 'file', path: directory } })) };
  return {
    backup_rules: { 'full-backup-content': rules },
    // A transfer to a new phone has no size limit, so it keeps the files.
    data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': rules } },
  };
}

/** @type {import('expo/config-plugins').ConfigPlugin<string[]>} */
function withRuleFiles(config, directories) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      for (const [resourceName, rules] of Object.entries(buildRulesByResourceName(directories))) {
        await writeFile(path.join(xmlDirectory, `${resourceName}.xml`), XML.format(rules));
      }
      return modConfig;
    },
  ]);
}

/**
 * Keeps `directories`, which are relative to the app's documents directory, out of Android's cloud backup.
 * Android backs up nothing for an app above 25 MB, so a few manuals would end the backup of the jobs.
 * @type {import('expo/config-plugins').ConfigPlugin<{ directories: string[] }>}
 */
module.exports = function withBackupExclusions(config, { directories }) {
  return withAndroidManifest(withRuleFiles(config, directories), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
