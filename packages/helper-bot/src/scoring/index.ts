export { parseQuestions } from "./questions";
export { formatRates, formatReport } from "./report";
export { scoreQuestions } from "./score";
