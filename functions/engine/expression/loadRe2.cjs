// CommonJS, because only require() can put off running a large library and still be synchronous.
module.exports = () => require('re2js');
