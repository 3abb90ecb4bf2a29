const { rmSync } = require('node:fs');

module.exports = () => rmSync('.cache/test-files', { recursive: true, force: true });
