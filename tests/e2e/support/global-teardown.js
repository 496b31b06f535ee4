module.exports = async () => globalThis.stopTestPreview?.();
