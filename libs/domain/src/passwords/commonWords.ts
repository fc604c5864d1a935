/** Words that guessing tools try first. Longer words precede their prefixes. */
export const COMMON_WORDS = `
  password passwort passwd pass qwerty azerty letmein welcome administrator admin login changeme
  default secret master access iloveyou lovely love trustno whatever nothing freedom hello test
  guest root user computer internet google facebook samsung iphone apple dragon monkey shadow
  sunshine princess angel flower butterfly tigger tiger cookie cheese chocolate pepper ginger
  banana orange purple silver golden diamond money killer hunter ranger buster ninja mustang
  ferrari harley football baseball basketball soccer hockey liverpool chelsea arsenal superman
  batman spiderman starwars pokemon minecraft matrix michael jordan jennifer jessica ashley
  charlie daniel thomas robert andrew matthew joshua michelle nicole hannah maggie george family
  friend forever happy lucky summer winter spring autumn january february march april august
  september october november december monday friday sunday london jesus
`
  .trim()
  .split(/\s+/);
