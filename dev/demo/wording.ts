export const FIRST_NAMES = (
  'Amelia Arjun Bilal Caitlin Connor Daisy Ethan Esme Femi Freya George Hana Harvey Isla Jakub ' +
  'Kiran Lola Lucas Maryam Megan Nathan Niamh Oscar Poppy Reece Rosa Simran Theo Tia Yasmin'
).split(' ');

export const LAST_NAMES = (
  'Ahmed Barker Booth Campbell Chowdhury Dyson Evans Greenwood Haigh Iqbal Jowett Kaur Kowalski ' +
  'Lister Murphy Osei Pickles Quinn Riley Singh Sutcliffe Thackray Wilkinson Wong Yates'
).split(' ');

export const STREET_NAMES = [
  'Alder Mount',
  'Beckside Terrace',
  'Chapel Fold',
  'Dyers Row',
  'Larch Avenue',
  'Millfield Road',
  'Quarry View',
  'Weavers Grove',
];

/** Review texts by star count. An empty text is a review with stars only. */
export const REVIEW_TEXTS = {
  5: [
    'Passed first time with two minors. I still cannot believe it.',
    'I was shaking before my first lesson and laughing by the end of it.',
    'Explains why as well as what, so it actually sticks.',
    'Parallel parking clicked today after one very good diagram.',
    'Always on time, and the full hour is spent driving.',
    'My third instructor and the only one who never made me feel stupid.',
    'First go on a dual carriageway and I enjoyed it.',
    'The mock test was harder than the real one, which was the point.',
    'Fits lessons around my shifts without any fuss.',
    'Stayed completely calm when I did not.',
    'The notes after each lesson really help when I practise with my dad.',
    'Honest about when I was ready, and never pushed extra lessons.',
    'Learning at 43 felt embarrassing until about ten minutes in.',
    'Drove home in the dark and the rain, and felt safe the whole way.',
    'Spots the one small thing that is causing all the other mistakes.',
    'Clean car, clear instructions, good chat.',
    'Big roundabouts no longer make me want to get out and walk.',
    'Recommended to my sister already.',
    '',
    '',
  ],
  4: [
    'Really useful lesson. I would have liked a bit longer on bay parking.',
    'Great teacher, though the popular times go quickly.',
    'Clear and patient. We lost ten minutes to roadworks.',
    'Good progress every week. Can be a lot to take in at once.',
    'Firm but fair, and my mirror checks are much better for it.',
    '',
  ],
  3: [
    'Knows the roads well, but the pace was a little fast for me.',
    'Decent lesson, but it started late.',
    'We repeated a lot from last week.',
  ],
};

/** Lesson notes in teaching order. */
export const LESSON_NOTES = [
  'Cockpit drill, then moving off and stopping on quiet streets. A relaxed first drive.',
  'Smoother on the pedals. Look further up the road and the steering will settle.',
  'Left turns are tidy. Remember mirrors first, then signal.',
  'Emerging at T-junctions. Creep and look when parked cars block the view.',
  'Right turns across traffic. Good judgement of gaps, and no need to rush.',
  'Mini roundabouts went well. Slow down earlier so you have time to look.',
  'Crossings and meeting traffic. You spotted the cyclist before I did.',
  'First big roundabouts. Choose your lane early and stay in it.',
  'Reversing in a straight line and pulling up on the right. Keep looking all round.',
  'Busy town driving with very few prompts. Watch your speed going downhill.',
  'Turned the car round in a narrow street with good control. Parking next.',
  'Bay parking: three out of four between the lines. Go slower and steer faster.',
];
