/** The many ways to say each thing that people do in the app. */
export const actions = {
  CREATE: `
    create, make, add, new, build, set up, setup, start, put up|in|together, write, enter, input,
    fill in|out, type in, draft, register, whip up, spin up, submit, record, log, roll|rolled up`,
  CHANGE: `
    change, edit, update, modify, alter, adjust, tweak, fix, correct, revise, amend, rewrite, redo,
    reword, swap, switch, replace, rename, customize, manage, set, reset, redesign, retitle`,
  MORE_OR_FEWER: `
    add, increase, raise, bump, lower, reduce, decrease, shrink, expand, extend, shorten, lengthen,
    cut, more, fewer, less, extra, another, longer, shorter, bigger, smaller, limit, cap, drop`,
  REMOVE: `
    delete, remove, erase, wipe, get rid, nuke, purge, destroy, scrap, trash, discard, ditch, axe,
    take down|off|away, takedown, clear, scrub, deletion, removal, yeet, bin, eliminate, obliterate,
    expunge, kill, dump, drop, suppress, cancellate, be rid, burn, torch, vaporize, annihilate`,
  CANCEL: `
    cancel, cancellation, undo, revoke, retract, rescind, take|pull back, take it back, reverse,
    recall, unsend, abort, call off, void, revert, unsubmit, pull, yank, scratch, nix, annul,
    annulate, renounce, nullify, invalidate, take away`,
  SWITCH_OFF: `
    turn|switch|shut|toggle ~ off, disable, stop, mute, silence, deactivate, opt out, no more,
    go away, quiet, pause, snooze, unsubscribe, hush, shush, suppress, turn ~ down`,
  SWITCH_ON: "turn|switch|toggle ~ on, enable, unmute, opt in, allow",
  JOIN: `
    join, apply, enroll, enrol, enrollment, enrolment, enlist, inscribe, inscription, postulate,
    =participate, participating, take part, volunteer, rsvp, audition, try out for,
    sign ~ up for|to, sign up from|as, signup for, sign me up, sign for|on, register for,
    register ~ as player, subscribe to|in|for, put in for, to|can|i candidate for|to,
    =get|getting|hop|jump in|into|on-to|onto, hop|jump on, get yourself in|into, get involved,
    get on ~ list|roster, enter [in|into|to] GAME, slide into GAME, sit in|at, come aboard,
    tag along, be|become part|member of, become [a] player, be added|considered,
    get added|invited to, get ~ invite, gain ~ admittance|admission|entry, be in it,
    be in ~ parties|games|campaigns, want|like|love to be in GAME, to|i play in GAME, want|ask in,
    count|deal me in, let me in|play, add me|myself to, lock ~ in, dibs,
    GRAB|request|ask|want|have|=like ~ SEAT, shot|chance at ~ SEAT, give me ~ SEAT,
    put ~ name|myself in|down|forward|on|up, throw|toss ~ hat|name,
    offer|present|submit|propose|nominate|suggest|sign|candidate myself, raise my hand,
    shoot my shot, make ~ bid, express|show|register ~ interest, get ~ to consider me`,
  APPLIED: `
    applied, signed up for|to, asked|requested to join|play, requested ~ SEAT,
    sent|submitted|made ~ APPLICATION, put in ~ APPLICATION, threw ~ hat, asked for|about ~ SEAT,
    tried to join, after applying, put ~ name in|down|forward, wrote in for|to,
    put ~ myself forward, expressed interest, i ~ requested, sent ~ GM ~ request, signed on|up with,
    i ~ signed up for, i|have put in for, sent my pitch|intro|name|candidature`,
  LEAVE: `
    =leave, leaving, i|have left !my-APPLICATION|me|on-read, quit, ragequit, exit, depart, abandon,
    resign, withdraw, withdrawal, desist, unjoin, dropout, disband, bail, dip !into, dipping,
    bouncing, drop|bow|back|pull|opt|duck|tap|peace|walk|nope out, peacing|noping out,
    step away|down|back|out|aside, walk away|from, drop|bounce|retire from, go out from|of,
    want out, i am out $, count me out, get out $, get ~ out of, get off ~ roster|list|GAME,
    get|take me|myself out|off, remove|drop|kick|delete|unenroll|excuse|extricate myself,
    ^|please|you remove|drop me, be removed|released|excused from, give|free up my SEAT, vacate,
    forfeit, relinquish, end|stop|cancel|terminate my participation|involvement, stop playing,
    stop with ~ GAME, no longer playing|play in, not ~ able to keep playing, part ways, cut ties,
    take my leave, break up with, ghost ~ PARTY, ditch ~ GAME|one, drop GAME, unsubscribe from GAME`,
  HOST: `
    host, run, gm, dm, master, referee, organize, lead, narrate, facilitate, storytell, conduct a,
    put together|on, be|get behind ~ screen`,
  PUBLISH: `
    post, publish, advertise, list, promote, announce, put up|out, put ~ up, throw up, pitch, offer,
    submit, share, upload, launch`,
  ACCEPT: `
    accept, approve, admit, let ~ in|into|join, say yes, greenlight, green light, approval,
    acceptance, take on`,
  DECLINE: `
    decline, reject, deny, refuse, turn ~ down|away, say no, rejection, pass on, dismiss, veto,
    denial`,
  DECIDED: `
    accepted, approved, declined, rejected, denied, refused, turned ~ down|away, picked, chosen,
    selected, admitted, passed over, waitlisted, said yes|no to me`,
  KICK: `
    kick, boot, remove, drop, eject, expel, throw ~ out, get rid, uninvite, evict, oust, cut, fire,
    take ~ out|off, yeet, dismiss, replace, unaccept, bounce, toss, show ~ the door, send ~ packing,
    give ~ the boot, let ~ go, part ways with, sack, banish, exclude, kik, has to go`,
  REVIEW: `
    review, go|look|sort|read|sift through, look at|over, see, view, read, check, vet, screen, pick,
    choose, select, manage, handle, respond, answer, decide, find, show, where, list, process`,
  LOOK_FOR: `
    find, look|search|hunt ~ for, search, browse, seek, discover, explore, recommend, suggest, lf,
    show me, recommendation, suggestion, hook me up, match me, point me, scout, in the market for`,
  CONTACT: `
    message, contact, talk|speak|write|chat to|with, reach, text, get in touch, get ~ hold of,
    ahold, hit ~ up, whisper, inbox, pm, communicate, send|drop|shoot|leave ~ MESSAGE|line|word,
    ping, say hi|hello|hey to, reply|respond to, write, get back to, correspond with`,
  TALK: `
    talk, chat, speak, message, discuss, communicate, coordinate, converse, text, write,
    say hi|hello, hang out, introduce myself, plan, tell, reach, contact, announce, confer, banter,
    strategize, chatting, natter, keep in touch, catch up, organize`,
  SEND: `
    send, go through|out, deliver, get through|out, transmit, never|not went|left, leave my phone,
    going out|through, not|no go|going $`,
  IMPORT: `
    import, pull, bring ~ over|in|across, transfer, port, link, connect, hook ~ up, fetch, paste,
    copy ~ over|from, carry ~ over, come over|across|through, migrate, integrate, integration,
    relink, reimport, unlink, refresh, reload`,
  WEAR: `
    wear, equip, unequip, activate, put|turn ~ on, take ~ off, display, show off, use, switch, swap,
    select, pick, choose`,
  EARN: "earn, unlock, win, award, reward, grant, gift, given, gave, buy, qualify, revoke",
  PAY: `
    pay, premium, subscription, subscribe, pro version|plan|tier, upgrade, purchase, buy, paid,
    money, free version`,
  TAP: "tap, click, press, hit, push, open, =follow",
  LOGIN: `
    login, log|sign|logging|signing me|back|myself in|into, logged|signed in|into, authenticate,
    get ~ into|in-to my ACCOUNT, get back in|into, access ~ ACCOUNT,
    let|letting me into|in|in-to my ACCOUNT, enter [in|into|to] my ACCOUNT, enter|open APP with`,
  SIGNED_UP: `
    signed up !for|to, signup, sign up !for|to, signing up !for|to, register !for, registration,
    made|created|opened|new|set-up|making|creating ~ account, joined ~ app|site`,
  GRAB: `
    grab, claim, take, snag, reserve, book, get, secure, nab, score, land, fill, occupy`,
};
