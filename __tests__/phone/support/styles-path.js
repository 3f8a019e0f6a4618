const { join } = require('node:path');

exports.stylesPath = (platform) => join(__dirname, `../../../.expo/test-styles/${platform}.bin`);
