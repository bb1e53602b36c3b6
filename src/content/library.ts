import acuteHeartFailure from './checklists/acute-heart-failure.json';
import amnioticFluidEmbolism from './checklists/amniotic-fluid-embolism.json';
import anaphylaxis from './checklists/anaphylaxis.json';
import cordProlapse from './checklists/cord-prolapse.json';
import diabeticKetoacidosis from './checklists/diabetic-ketoacidosis.json';
import eclampsia from './checklists/eclampsia.json';
import failedAirway from './checklists/failed-airway.json';
import fetalBradycardia from './checklists/fetal-bradycardia.json';
import highNeuraxialBlock from './checklists/high-neuraxial-block.json';
import impactedFetalHead from './checklists/impacted-fetal-head.json';
import localAnestheticToxicity from './checklists/local-anesthetic-toxicity.json';
import magnesiumToxicity from './checklists/magnesium-toxicity.json';
import malignantHyperthermia from './checklists/malignant-hyperthermia.json';
import massiveTransfusion from './checklists/massive-transfusion.json';
import maternalCardiacArrest from './checklists/maternal-cardiac-arrest.json';
import maternalSepsis from './checklists/maternal-sepsis.json';
import maternalStroke from './checklists/maternal-stroke.json';
import neonatalResuscitation from './checklists/neonatal-resuscitation.json';
import opioidOverdose from './checklists/opioid-overdose.json';
import placentaAccreta from './checklists/placenta-accreta.json';
import placentalAbruption from './checklists/placental-abruption.json';
import postpartumHemorrhage from './checklists/postpartum-hemorrhage.json';
import pulmonaryEmbolism from './checklists/pulmonary-embolism.json';
import severeHypertension from './checklists/severe-hypertension.json';
import shoulderDystocia from './checklists/shoulder-dystocia.json';
import thyroidStorm from './checklists/thyroid-storm.json';
import transfusionReaction from './checklists/transfusion-reaction.json';
import uterineInversion from './checklists/uterine-inversion.json';
import uterineRupture from './checklists/uterine-rupture.json';
import vaginalBreech from './checklists/vaginal-breech.json';
import type { Checklist } from './schema';

const checklistFiles: Pick<Checklist, 'id'>[] = [
  postpartumHemorrhage,
  severeHypertension,
  shoulderDystocia,
  fetalBradycardia,
  maternalSepsis,
  placentalAbruption,
  neonatalResuscitation,
  eclampsia,
  massiveTransfusion,
  maternalCardiacArrest,
  amnioticFluidEmbolism,
  cordProlapse,
  uterineRupture,
  uterineInversion,
  placentaAccreta,
  vaginalBreech,
  impactedFetalHead,
  magnesiumToxicity,
  pulmonaryEmbolism,
  acuteHeartFailure,
  maternalStroke,
  anaphylaxis,
  localAnestheticToxicity,
  highNeuraxialBlock,
  failedAirway,
  malignantHyperthermia,
  transfusionReaction,
  opioidOverdose,
  diabeticKetoacidosis,
  thyroidStorm,
];

/**
 * In display order. TypeScript widens JSON's literals and tuples, hence the
 * assertion; content.test.ts validates every file, so that launch does not.
 */
export const checklists = checklistFiles as Checklist[];
