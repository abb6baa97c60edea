export { type Evidence, matchTopic, type TopicMatch } from "./match-topic";
export type { SearchPeriod } from "./search/days";
export { type GameSearch, readGameSearch, refineGameSearch } from "./search/game-search";
