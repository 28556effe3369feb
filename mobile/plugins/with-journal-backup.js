// Android's backup rules. The journal may exist nowhere else, so it moves to a new phone and goes into the owner's
// backup, but only one that is encrypted end to end. The session token lies outside its folder and stays behind.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const JOURNAL = 'domain="file" path="mmkv"';

const RESOURCES = {
  // Android 12 and later.
  'xml/journal_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true"><include ${JOURNAL} /></cloud-backup>
  <device-transfer><include ${JOURNAL} /></device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/journal_backup_rules.xml': `<full-backup-content>
  <include ${JOURNAL} requireFlags="clientSideEncryption" />
  <include ${JOURNAL} requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Earlier versions cannot encrypt a backup. Including only a file that never exists leaves out everything.
  'xml/journal_backup_rules.xml':
    '<full-backup-content><include domain="file" path="nothing" /></full-backup-content>',
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, xml] of Object.entries(RESOURCES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, `${xml}\n`);
      }
      return mod;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/journal_backup_rules',
      'android:dataExtractionRules': '@xml/journal_extraction_rules',
    });
    return mod;
  });
