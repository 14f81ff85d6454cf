/** Each key is a term, and its value lists the phrases that become that term. Inflections match too. */
export const SYNONYMS: Record<string, string> = {
  // Subjects
  mot: `
    motd, moted, mot test, mot certificate, mot cert, annual test, ministry test, test certificate, m0t`,
  tax: `
    road tax, roadtax, car tax, vehicle tax, ved, excise duty, road fund licence, road fund, rfl,
    tax disc, untaxed`,
  sorn: 'off the road, off road, sorned, sornd',
  insurance: 'uninsured, ins, insurance cover, reinsure',
  policy: 'insurance policy',
  legal: `
    illegal, road legal, street legal, lawful, legit, roadworthy, road worthy, above board,
    breaking the law, road ready, kosher`,
  fail: `
    failure, flunk, not pass, didnt pass, knocked back, didnt it pass, didnt it get through,
    didnt get through, not get through, hasnt passed, refused, go down on, bombed, fale, faled`,
  pass: `
    get through, got through, go through, sail through, scrape through, fly through, get it through,
    get her through`,
  advisory: 'advise, advisery, minors, advisory note',
  flag: `
    mention, note, pick up, picked up on, point out, comment, warned about, keep an eye on, remark,
    highlight`,
  tester: 'examiner, mot man, mot guy, mot bloke, mot place',
  rust: 'rusty, corrosion, corroded, rot',
  mileage: `
    miles, milage, millage, odometer, odo, on the clock, mileometer, km, kilometres, 100k`,
  registration: `
    reg, number plate, numberplate, plate, licence plate, license plate, vrm, vrn, reg number,
    registration number, reg no, my licence plate, my license plate`,
  registered: `
    first registered, first reg, first registration, registration date, date of registration, reg date,
    first on the road, first hit the road`,
  make: 'brand, marque, maker, manufacturer, manufactures',
  colour: 'color, paint, shade, paintwork',
  colourName: 'blue, black, white, silver, grey, gray, green',
  built: 'manufacture, made, build',
  fuel: 'petrol, diesel, unleaded, derv, gas, juice, green pump, black pump, fuelled',
  fill: 'fill up, fillup, refuel',
  electric: 'ev, bev, leccy',
  charge: 'recharge',
  maintenance: 'maintain',
  hybrid: 'phev, plug in, plugin, plug it in',
  ulez: `
    ultra low emission zone, low emission zone, emission zone, clean air zone, clean air, caz, lez, u lez`,
  compliant: 'comply, compliance, exempt',
  service: 'full service, interim service, major service, minor service, annual service',
  serviceHistory: `
    service history, full service history, fsh, fdsh, service record, service book, dealer history,
    maintenance history, maintenance record, stamps, history from the dealer, history from main dealer,
    dealer record, service log, history of servicing`,
  mpg: `
    miles per gallon, miles to the gallon, miles a gallon, to the gallon, per gallon, fuel economy,
    economy, economical, fuel consumption, consumption, efficiency, fuel efficiency, thirsty, guzzle,
    guzzler, frugal, miles per kwh, mi kwh, miles kwh, mpkwh, miles per litre, miles per kilowatt hour,
    efficient, per litre, fuel usage, like on fuel, like on petrol, like on diesel, per 100km,
    hows it on fuel, hows it on petrol, hows it on diesel, econ, fuel econ`,
  spend: `
    spent, fork out, shell out, splash out, outlay, expenditure, expenses, outgoings, sunk, set me back,
    blown on, paid out, gone on, put into, ploughed into, thrown at, poured into, wasted on, rinsed,
    swallowed, out of pocket, coughed up, splurged, the damage on, lashed out, splashed`,
  pay: 'paid',
  runningCost: `
    running cost, cost to run, cost of running, cost of ownership, ownership cost, cost to own,
    cheap to run, expensive to run, dear to run, cost to keep, upkeep, cost me to run, cost of owning,
    costly to run, costly to own, expensive to own, cheap to own, pricey to run, affordable to run,
    cost a lot to run, cost me to keep, cost me to own`,
  forecast: 'projected, predict, expect, budget',
  worth: `
    value, valuation, fetch, resale, go for, sell for, sell it for, get for, going rate, book value`,
  tradeIn: 'trade in, trade it in, part ex, part exchange, px, partex, part x',
  writeOff: `
    write off, written off, wrote off, totalled, salvage, total loss, insurance write off, cat s, cat n,
    cat c, cat d, cat b, category s, category n, category c, category d, cat marker, written it off,
    write it off, wrote it off`,
  stolen: 'nicked, theft, pinched, robbed',
  finance: `
    loan, owed, owing, debt, logbook loan, hire purchase, hp outstanding, outstanding hp, on hp,
    hp agreement, on pcp`,
  hpi: 'history check, provenance, background check',
  accident: 'crash, collision, prang, smash, shunt',
  spec: 'specification, trim, build sheet, specced',
  power: `
    bhp, horsepower, horse power, hp, torque, horses, brake horsepower, brake horse power, ponies`,
  acceleration: `
    0 60, 0 to 60, 0 62, 0 to 62, nought to sixty, top speed, max speed, how fast, how quick`,
  dimensions: `
    length, width, height, how wide, how tall, weight, weigh, how heavy, how long is the car,
    how long is my car`,
  equipment: `
    options, extras, optional extras, kit, features, cruise control, sunroof, parking sensors,
    reversing camera, heated seats, leather seats, isofix, sat nav, satnav, alloys, carplay, as standard,
    fitted with`,
  gearbox: 'transmission, gears, automatic, auto',
  vin: 'chassis number, vin number',
  faultCode: 'fault code, error code, trouble code, dtc, obd code, engine code, diagnostic code',
  diagnostics: 'obd, obd2, obdii, scan, scanner, ecu, dongle, code reader',
  engineLight: `
    engine light, check engine light, check engine, engine management light, engine management, eml,
    engine warning light, warning light, engine symbol, engine icon, engine lamp`,
  booking: 'appointment, appt, slot, booked in, reservation, booked',
  reminder: `
    alert, notification, notify, nudge, heads up, ping, warn me, let me know before, how much notice,
    advance notice, advance warning, will you let me know, will you tell me, will it tell me, nag,
    will you remind me, will it remind me, do you remind me, app remind me`,
  phone: `
    phone number, telephone, contact number, ring, call, contact, helpline, claims line, claims number`,
  garage: 'mechanic, workshop, kwik fit, kwikfit, halfords, ats',
  dealer: 'dealership, main dealer, franchise',
  fire: 'flames, ablaze',
  injured: `
    injury, hurt, bleeding, unconscious, not breathing, cant breathe, trapped, whiplash, ambulance,
    chest pain, passed out, collapsed, faint, heart attack, concussion, seizure, in pain, blood everywhere`,
  whatCar: `
    what car, which car, what kind of car, what type of car, what sort of car, what vehicle,
    which vehicle, what motor, car details, vehicle details, about my car, about this car,
    what is this car, whats this car, what am i driving, what do i drive`,
  runOn: 'run on',
  drivingLicence: 'driving licence, driving license, my licence, my license, drivers licence',
  drivingTest: 'driving test',
  ownAccident: `
    ive crashed, i crashed, i have crashed, just crashed, weve crashed, just had an accident,
    just had a crash, ive had an accident, ive had a crash, i had an accident, i had a crash,
    weve had an accident, weve had a crash, crashed into, been hit, rear ended, ive been in an accident,
    ive been in a crash, just been in an accident, just been in a crash, i have had an accident,
    i have been in an accident, just had a smash, just had a prang, just had a bump, just had a collision,
    drove into me, driven into me, gone into me, went into me, into the back of me, hit me, ran into me,
    into a ditch, in a ditch, hit a tree, hit a wall, been an accident, been a crash, ploughed into us,
    ploughed into me, smashed into, slammed into, into us, hit us, t boned, head on, pile up`,
  brakeFailure: `
    no brakes, no breaks, brakes have failed, brakes are failing, brakes just failed, breaks have failed,
    breaks are failing, cant brake, my brakes failed, brake failure, lost my brakes, lost the brakes,
    brakes gone, brakes have gone`,
  emergencyCall: '999, emergency services, fire brigade',
  insurer: `
    insurers, underwriter, insurance company, insurance provider, insurance firm, insured with,
    insurance with, broker, insured through, insured by, admiral, aviva, direct line, churchill, hastings,
    axa, esure, lv, provider`,
  owner: 'keeper',
  redLight: `
    red light, red warning, red warning light, red oil light, oil pressure light, oil pressure warning`,
  powerLoss: 'lost power, lost all power, losing power, loss of power',
  relative: `
    wife, husband, son, daughter, mum, dad, partner, girlfriend, boyfriend, friend, neighbour, brother,
    sister, missus, kids`,
  place: `
    france, spain, ireland, europe, germany, italy, america, australia, scotland, wales, cornwall,
    manchester, birmingham, leeds, liverpool, bristol, glasgow, edinburgh, cardiff, newcastle, sheffield,
    bradford, bath, oxford, york, paris, heathrow, portsmouth, aberdeen`,
  sell: 'flog, sold',
  expensive: 'pricey, costly, dear, dearest, cheap, affordable, money pit',
  age: 'vintage',
  otherCar: `
    tesla, ferrari, porsche, lamborghini, prius, bentley, rolls royce, bugatti, motorbike, motorcycle,
    lorry, plane, boat`,
  future: 'long term, down the line, going forward, years ahead',
  name: 'called',
  old: 'ancient',
  bodyStyle: 'suv, mpv, hatchback, saloon',
  money: 'cash, dosh, quid, dough, wonga',
  trouble: 'in bother',

  // Phrases that contain a subject's word and mean something else
  safetyKit: 'fire extinguisher, smoke alarm, first aid kit, warning triangle',
  smoker: `
    i smoke, to smoke, cigarette smoke, smoking ban, cigarette, vape, smoked salmon, quit smoking,
    stop smoking, give up smoking`,
  start: 'fire up',
  procedure: `
    bleed the brakes, bleed my brakes, bleed brakes, emergency stop, jump start, bump start, top up`,
  breakdown: 'break down, broken down, broke down',
  logbook: 'log book, v5c, v5',
  worthwhile: `
    worth it, worth getting, worth buying, worth having, worth paying, worth doing, worth fixing,
    worth repairing`,
  howTo: 'how do i, how to, how can i, how do you, how would i, how should i, best way to',
  near: 'nearest, nearby, closest, local, round here, around here',
  rangeRover: 'range rover',
  noClaims: 'no claims',
  motorwayServices: 'motorway services, service station',
  breakdownCover: 'breakdown cover',
  misting: 'steaming up, steamed up, mist up, fog up',
  taxYear: 'tax year',
  parking: 'pay and display',

  // Verbs and qualifiers
  due: `
    expire, expiry, expiration, run out, ran out, lapse, overdue, deadline, end, finish, out of date,
    renew, cease, runout, behind on, late for`,
  valid: 'in date, up to date, active',
  change: 'replace, swap, fitted, flush, regas, regassed, put on, put in, put new',
  fix: 'repair, mend, sort, sort out, address, attention, looked at, looking at, seen to',
  prepare: 'prep, ready, preparation, pre',
  before: 'ahead of, prior to, in time for',
  last: 'latest, most recent, recent, previous, last time',
  next: 'upcoming, coming up, coming',
  annual: 'per year, a year, each year, every year, yearly, per annum, a yr, per yr, pa',
  monthly: `
    per month, a month, each month, every month, per week, a week, weekly, per day, a day, daily`,
  average: 'avg, typical, usually, normally',
  except: 'excluding, apart from, other than, besides, not counting, not including',
  total: 'altogether, overall, all in, so far, add up, tot up, sum, to date',
  year: 'yr',
  when: `
    whens, wen, what date, what day, what time, which day, what month, which month, how soon`,
  what: 'whats, wat, wats, wot, wots, whatre, whatve, whatll, whatd, which',
  who: 'whos, whove, whod',
  where: 'wheres',
  how: 'hows, hw',
  howMuch: 'how much',
  howMany: 'how many',
  howLong: `
    how long, how many days, how many weeks, how many months, how much longer, how much time`,
  howFar: 'how far',
  until: 'till, til',
  was: 'were, did, been, had',
  will: 'gonna, going to, likely, would, might, itll, shell',
  should: 'need, must, ought, have to, got to, gotta, require',
  not: 'wont, dont, doesnt, isnt, arent, cant, cannot, didnt, hasnt, havent, aint',
  ok: 'okay, alright, all right, good, gd',
  number: 'num, ref, reference',
  weekday: 'monday, tuesday, wednesday, thursday, friday, saturday, sunday',
  drive: 'drove, driven',
};

/** Words that say nothing about the intent. */
export const STOP_WORDS = `
  a, an, the, my, me, i, im, ive, id, ill, we, our, you, u, ur, your, it, its, this, that, thats, these,
  those, she, shes, her, he, they, them, is, are, am, be, do, does, has, have, got, get, of, to, in, on,
  at, for, with, by, as, from, about, and, or, also, plus, but, so, if, whether, then, there, theres,
  any, some, just, really, actually, exactly, roughly, approx, approximately, again, please, pls, plz,
  thanks, thank, thx, ta, cheers, hi, hiya, hello, hey, oi, yo, morning, evening, mate, pal, m8, sorry,
  quick, question, wondering, curious, tell, show, give, know, idea, reckon, think, remember, forgot,
  forgotten, forget, find out, check, confirm, see, could, car, vehicle, motor, van, thing, banger, um,
  erm, oh, well, like, lol, btw, anyway, bloody, yet, now, right now, at the moment, currently,
  these days, almost, nearly, even, mine, innit, what about, how about, remind me what, remind me who,
  remind me of, remind me how, remind me which, remind me when, let me know, cant recall, dont recall,
  do you recall, make sure, ballpark, rough, basically, please advise, bother, quickly, kindly,
  possible, possibly, maybe, perhaps, want, wanna, wanted, look up, pull up, bring up, double check,
  afternoon, guys, buddy, love, dunno, clue, unsure, not sure, dont know, no idea, cant remember,
  dont remember, keep forgetting, always forget, need to know, would like, asap, atm, tho, though,
  already, at all, by any chance, any chance, out of interest, out of curiosity, by the way, at present,
  or not, damn, flipping, blooming, was wondering, quick one, sorry to be a pain, here, n, d, s, hmm,
  haha, ya, yeah, anyone, about to, officially, definitely, precisely, situation, info, information,
  stuff, wise, anytime, side, obvious, slightly, presently, nowadays, exact, actual, rn, sir, boss, bud,
  bro, dude, lad, yeh, yep, ah, er, ugh, argh, oops, omg, ffs, hell, on earth, heck, somebody tell,
  lost track, slipped my mind, meaning to ask, thatll, theyre, thingy, hun, cheeky, wee, little, bit,
  pretty, quite, very, really quick, honestly, literally, supposed, meant, seem, happen to, able, girl,
  the old girl, the old banger, my old banger, heap, wagon, beast, jalopy, motah, blasted, dreaded,
  poxy, stupid, bleeding hell, effing, sodding, darn, ruddy, at the mo, at the minute, daft, dumb,
  silly, alright mate, right then, no clue, do me a favour, many thanks, very much, if you dont mind,
  the old bus`;
