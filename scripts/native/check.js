// `npm run check:native`: everything about a phone build that needs no SDK.
require('./androidProjectChecks');
require('./iosProjectChecks');
require('./linkingChecks');
require('./bundleChecks');
