export { answerQuestion } from "./answer-question";
export { ensureBotAccount } from "./bot-account";
export { tellHelper } from "./tell-helper";
