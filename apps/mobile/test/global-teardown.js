module.exports = () => globalThis.stopSharedServer();
