import type { TopicKeywords } from "./topic";

export const password: TopicKeywords = {
  concepts: {
    PASSWORD: `
      password, passcode, passphrase, pass code|phrase|key, my|forgot|reset|new|wrong pass,
      credentials, creds, login details|information, secret word|code|key, access code|key,
      recovery link|email|code, contrasena, senha, passwort, mot de passe`,
  },
  naming: ["forget|reset|change|lost|wrong|recover ~ password"],
  decisive: [
    "PASSWORD & forget|CHANGE|lost|WRONG|BROKEN|remember|recover|new|my|EMAIL|LINK|long",
    "reset LINK|EMAIL|code",
    // Unable to log in.
    "CANNOT|NOT ~ LOGIN",
    "LOGIN ~ BROKEN|attempts|rejected|help",
    "locked ~ out",
    "recover|recovery|regain|unlock ~ account|access & !delete|deletion",
  ],
  strong: [
    "PASSWORD",
    "HOW_TO LOGIN",
    "forget|lost|remember|CHANGE ~ LOGIN",
    "LOGIN & WRONG|invalid",
    "reject|refuse|accept|take|recognize|knows|has ~ my|the LOGIN",
    "asked|requested ~ reset & !CHARACTER|filter",
    "logged|signed|kicked|logging|signing|logs [me] out & !PARTY",
    "lost access ~ account",
    // Someone else got in.
    "account ~ locked|hacked|compromised|stolen|recovery",
    "hacked|stole my account",
    "someone|hacker ~~ in|into|using|accessed my account",
  ],
  fair: ["LOGIN", "CANNOT get in $", "too many tries|attempts", "not let me in & APP|account|it"],
  weak: ["logout|reset"],
  hints: `
    LOGIN, forgot|forget|remember|blanking|memory, account, CANNOT|locked, WRONG|invalid|rejected,
    reset|recover, get in|back, attempts|tries`,
};
