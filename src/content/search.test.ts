import { checklists } from './library';
import { searchChecklists } from './search';

const QUERIES_BY_CHECKLIST_ID = {
  'postpartum-hemorrhage':
    'pph, PPH, bleeding, bleed, haemorrhage, hemorrhage, hemmorage, hemorage, hemmorhage, hemmor, hem, haem, postpartum bleeding, post partum hemorrhage, heavy bleeding, she is bleeding, atony, boggy, txa, hemabate, methergine, cytotec, pitocin, bakri, retained placenta',
  'severe-hypertension':
    'htn, bp, high bp, blood pressure, hypertension, hypertention, preeclampsia, pre-eclampsia, pre eclampsia, preeclamsia, hellp, labetalol, labetolol, hydralazine, 160/110',
  'shoulder-dystocia':
    'shoulder, sholder, shoudler, dystocia, distocia, mcroberts, stuck shoulder, turtle',
  'fetal-bradycardia':
    'brady, decel, decels, fhr, fetal distress, foetal distress, cat 3, category iii, tachysystole, terb, crash cesarean',
  'maternal-sepsis':
    'sepsis, spesis, septic, fever, chorio, infection, antibiotics',
  'placental-abruption':
    'abruption, abrubtion, abruptio, antepartum hemorrhage',
  'neonatal-resuscitation':
    'nrp, newborn, neo, baby, baby not breathing, blue baby, apgar, meconium',
  eclampsia:
    'seizure, seizures, siezure, seiz, seizing, patient is seizing, convulsion, fit, eclampsia, eclamsia, ecl',
  'massive-transfusion':
    'mtp, massive, dic, cryo, ffp, platelets, blood products',
  'maternal-cardiac-arrest':
    'code, code blue, arrest, cardiac, cardiac arest, cpr, acls, no pulse, vf, pea, perimortem, unresponsive, not breathing, unconscious',
  'amniotic-fluid-embolism': 'AFE, amniotic, amniotic embolism',
  'cord-prolapse': 'cord, prolapse, prolapsed cord, cord prolaspe',
  'uterine-rupture': 'rupture, ruptured uterus, vbac, tolac',
  'uterine-inversion': 'inversion, inverted uterus',
  'placenta-accreta': 'accreta, acreta, percreta, pas',
  'vaginal-breech': 'breech, breach, footling, head entrapment',
  'impacted-fetal-head': 'impacted, stuck head, fetal pillow',
  'magnesium-toxicity':
    'mag, mag tox, magnesium, magnesuim, mgso4, calcium gluconate, no reflexes',
  'pulmonary-embolism': 'pe, dvt, clot, chest pain, pulmonary embolus, lovenox',
  'acute-heart-failure':
    'heart failure, chf, pulmonary edema, pulmonary oedema, cardiomyopathy, lasix',
  'maternal-stroke': 'stroke, cva, facial droop, slurred speech',
  anaphylaxis:
    'anaphylaxis, anaphalaxis, anafylaxis, allergy, allergic reaction, epipen',
  'local-anesthetic-toxicity':
    'LAST, lipid, intralipid, bupivacaine, local anaesthetic, metallic taste',
  'high-neuraxial-block':
    'high spinal, total spinal, spinal, epidural, high block',
  'failed-airway':
    "airway, intubation, cico, cric, can't intubate, cannot ventilate",
  'malignant-hyperthermia':
    'dantrolene, dantroline, dant, mh, malignant, ryanodex',
  'transfusion-reaction': 'transfusion reaction, trali, taco, wrong blood',
  'opioid-overdose': 'narcan, naloxone, overdose, opiod, fentanyl',
  'diabetic-ketoacidosis': 'dka, ketones, diabetes, high blood sugar, insulin',
  'thyroid-storm': 'thyroid, storm, graves, ptu',
};

const searchIds = query => searchChecklists(query).map(({ id }) => id);

describe.each(Object.entries(QUERIES_BY_CHECKLIST_ID))(
  '%s',
  (checklistId, queries) => {
    test.each(queries.split(', '))('is first for "%s"', query => {
      expect(searchIds(query)[0]).toBe(checklistId);
    });
  },
);

describe.each(checklists)('$title', ({ id, title, keywords }) => {
  test('is first for its title', () => {
    expect(searchIds(title)[0]).toBe(id);
  });

  test('is listed after every keystroke of its title and keywords', () => {
    const prefixes = [title, ...keywords].flatMap(text =>
      [...text].map((_, index) => text.slice(0, index + 1)),
    );
    expect(prefixes.filter(prefix => !searchIds(prefix).includes(id))).toEqual(
      [],
    );
  });
});

test.each(['zzz', 'qwerty', 'pizza', 'the zzz', '???'])(
  '"%s" finds nothing',
  query => {
    expect(searchChecklists(query)).toEqual([]);
  },
);

test('ignores case and outer spaces', () => {
  expect(searchIds('  Code BLUE ')).toEqual(searchIds('code blue'));
});

test('a blank query lists every checklist in display order', () => {
  expect(searchChecklists('  ')).toEqual(checklists);
});

test.each([
  ['shortness of breath', ['pulmonary-embolism', 'acute-heart-failure']],
  ['sob', ['pulmonary-embolism', 'acute-heart-failure']],
  ['not breathing', ['maternal-cardiac-arrest', 'opioid-overdose']],
  ['unconscious', ['maternal-cardiac-arrest', 'opioid-overdose', 'eclampsia']],
  ['hypotension', ['high-neuraxial-block', 'anaphylaxis']],
  ['low blood pressure', ['high-neuraxial-block', 'anaphylaxis']],
  ['low bp', ['high-neuraxial-block', 'anaphylaxis']],
  ['tachycardia', ['thyroid-storm', 'pulmonary-embolism']],
])('"%s" lists each emergency with that symptom', (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
});

test.each(['hypotension', 'hypotensive', 'low blood pressure', 'low bp'])(
  '"%s" does not list Severe Hypertension',
  query => {
    expect(searchIds(query)).not.toContain('severe-hypertension');
  },
);

test('an exact word brings no near misses', () => {
  expect(searchIds('dantrolene')).toEqual(['malignant-hyperthermia']);
});

test('a "hypo" word is never corrected to its opposite', () => {
  expect(searchIds('hypothermia')).not.toContain('malignant-hyperthermia');
});
