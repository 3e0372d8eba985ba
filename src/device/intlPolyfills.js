// @date-fns/tz reads offsets through `timeZoneName: 'longOffset'`, which Hermes does not support.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
