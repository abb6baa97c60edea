// Node, browsers and phones carry zone rules of different ages, so every platform uses these instead.
// The order matters: the host's zone is read first.
import "./host-zone";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
