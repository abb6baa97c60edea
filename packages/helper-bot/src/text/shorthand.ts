import { tableOf } from "./lists";

/** Contractions and chat spellings, written out so that keywords need only the plain form. */
export const shorthand = tableOf(`
  cant|cannot|cnt = can not, wont = will not, dont|dnt = do not, doesnt = does not,
  didnt = did not, isnt|aint = is not, arent = are not, wasnt = was not, werent = were not,
  havent = have not, hasnt = has not, hadnt = had not, couldnt = could not, wouldnt = would not,
  shouldnt = should not, im = i am, ive = i have, i'd = i would, i'll = i will, we're = we are,
  weve = we have, we'll = we will, we'd = we would, youre = you are, youve = you have,
  theyre = they are, theyve = they have, hes = he is, shes = she is, its = it is, thats = that is,
  whats|wats = what is, wheres = where is, whens = when is, whos = who is, hows = how is,
  whys = why is, whyd = why did, whered = where did, howd = how did, theres = there is,
  whove = who have, thatll = that will, itll = it will, wanna = want to, gonna = going to,
  gotta = got to, tryna = trying to, lemme = let me, gimme = give me, dunno|idk = i do not know,
  outta = out of, u|ya|yall = you, ur = your, r = are, y = why, n = and, w = with, b4 = before,
  pls|plz|plox|plss = please, wat|wut|wht = what, wen = when, wer|whr = where, hw|hwo = how,
  teh|da = the, ym = my, abt = about, bc|cuz|coz|cos = because, thru = through, rn = right now,
  ppl|peeps = people, sum1|some1|somebody|smn = someone, any1|anybody = anyone, noone = nobody,
  everybody = everyone, smth|sth = something, acc|acct|accnt = account, msg|mssg = message,
  msgs = messages, msging = messaging, msged = messaged, txt = text, txts = texts, nxt = next,
  pw|pwd|passwd|pword|pswd = password, pic = picture, pics = pictures, img = image, grp = group,
  char|chara|toon = character, chars|charas|toons = characters, convo = conversation,
  convos = conversations, notif|noti = notification, notifs|notis = notifications,
  sesh = session, sched = schedule, tz = timezone, info = information, prof = profile,
  tmrw|tmr|tmw|tomoz|2moro|2morrow = tomorrow, tonite|2nite|2night|tn = tonight, 2day = today,
  wknd = weekend, wk = week, hr = hour, hrs = hours, mins = minutes, secs = seconds, lvl = level,
  desc = description, del = delete, rmv = remove, verif = verification, ddb = dndbeyond,
  okay|k|kk|okie|oki|okey = ok, gray = grey, grayed = greyed, colour = color, mic = microphone,
  cancelled = canceled, levelled = leveled, labelled = labeled, customise = customize,
  organise = organize, synchronise = synchronize, synch = sync, personalised = personalized,
  behaviour = behavior, rejoin = join again, reapply = apply again, repost = post again,
  reapplying = applying again, fav = favorite, favourite = favorite, sry = sorry,
  urself = yourself, gamemaster|dungeonmaster = gm, signin|logon|logn = login, signout = logout,
  aeroplane = airplane, westmarches = westmarch, thankyou = thanks, lil = little
`);

/** Two words with one meaning, joined so that neither half counts as a keyword on its own. */
export const compounds = tableOf(`
  game master|dungeon master|games master = gm,
  game masters|dungeon masters = gms, time zone = timezone, time zones = timezones,
  e mail = email, e mails = emails, pass word = password, user name = username,
  nick name = nickname, one shot|1 shot = oneshot, one shots = oneshots, wi fi = wifi,
  off line = offline, on line = online, no one = nobody,
  log in|sign in|log into|sign into|log on|log onto|logging in|signing in = login,
  log out|sign out|log off = logout, re send = resend, re sync = resync,
  re open = reopen, re try = retry, re apply = apply, re sent = resent, re link = relink,
  re import = reimport, re list = relist, re enable = enable, un hide = unhide, un mute = unmute,
  un block = unblock, un decline = undecline, un accept = unaccept, un sign = unsign, un apply = unapply, un join = unjoin, un verified = unverified,
  read only = readonly, pop up = popup, pop ups = popups, wait list|waiting list = waitlist,
  character limit|character count|word limit|word count|character max|letter limit = lengthlimit,
  many characters = howmanycharacters, special characters|special character = symbols,
  time frame = timeframe, frame rate = framerate, time slot = timeslot, time slots = timeslots,
  west marches|west march = westmarch, week end = weekend, role play = roleplay,
  role playing = roleplay, home brew = homebrew, table top = tabletop, sign ups = signups,
  dnd beyond|dd beyond = dndbeyond, air plane = airplane, day light = daylight,
  post office = postoffice, book report = bookreport, in box = inbox, chat room = chatroom,
  back story = backstory, stat block = statblock, good bye = goodbye, good night = goodnight,
  never mind = nevermind, thank you = thanks, black list = blacklist
`);
