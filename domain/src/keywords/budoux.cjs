// Only budoux's CommonJS build lets Metro leave out its DOM library, which is 0.7 MB of bytecode that we never run.
// This file can go once budoux's module/package.json has the "browser" field too.
module.exports = require('budoux');
