const { metroConfigFor } = require('@outgate/mobile/scripts/metroConfig');

module.exports = metroConfigFor(__dirname);
