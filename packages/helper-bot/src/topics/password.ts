import type { TopicKeywords } from "./topic";

export const password: TopicKeywords = {
  concepts: {
    PASSWORD: `
      password, passcode, passphrase, credentials, creds, my|forgot|reset|new|wrong pass,
      login details|information, secret word|code|key, pass code|phrase|key, access code|key,
      contrasena, senha, passwort, mot de passe, recovery link|email|code`,
  },
  naming: ["forgot|forget|reset|change|lost|wrong|recover ~ password"],
  decisive: [
    "PASSWORD & forgot|forget|reset|CHANGE|lost|WRONG|BROKEN|remember|recover|new|my|EMAIL|LINK|long",
    "CANNOT|NOT ~ LOGIN",
    "LOGIN ~ BROKEN|attempts|rejected|help",
    "locked ~ out",
    "reset LINK|EMAIL|code",
    "recover|recovery|regain|unlock ~ account|access & !delete|deletion",
  ],
  strong: [
    "PASSWORD",
    "forgot|lost|remember ~ LOGIN",
    "account ~ locked|hacked|compromised|stolen|recovery",
    "hacked|stole|got-into|broke-into my account",
    "HOW_TO LOGIN",
    "logged|signed|kicked|logging|signing|logs [me] out & !PARTY",
    "lost access ~ account",
    "reject|refuse|accept|take|recognize ~ my LOGIN",
    "CHANGE ~ login",
    "knows|has my|the LOGIN",
    "someone|hacker ~~ in|into|using|accessed my account",
    "asked|requested ~ reset & !CHARACTER|filter",
  ],
  fair: [
    "LOGIN",
    "CANNOT get in $",
    "not let|letting me in & APP|account|it",
    "too many tries|attempts",
  ],
  weak: ["logout", "reset"],
  hints: `
    LOGIN, forgot|forget|remember|blanking|memory, account, CANNOT|locked, WRONG|invalid|rejected,
    reset|recover, get in|back, attempts|tries`,
};
