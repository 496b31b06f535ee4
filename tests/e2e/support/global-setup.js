// Jest's moduleNameMapper does not apply to this file, so tsx loads the modules that use the @/ alias.
const { require: requireTypeScript } = require('tsx/cjs/api');

/** Starts `npm run dev` on a temporary database, unless PREVIEW_URL names a preview that is already running. */
module.exports = async function startTestPreview() {
  requireTypeScript('@/dev/automation/launch-chromium', __filename).findChromium();
  if (process.env.PREVIEW_URL) return;

  const database = await requireTypeScript('@/tests/support/temporary-postgres', __filename).createTemporaryDatabase();
  const preview = await requireTypeScript('@/dev/automation/start-preview', __filename).startPreview(database.url);
  process.env.PREVIEW_URL = preview.url;
  globalThis.stopTestPreview = () => preview.stopPreview().then(database.dropDatabase);
};
