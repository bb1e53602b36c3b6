import type { CareBundle } from '../schema';
import acuteHeartFailure from './acute-heart-failure.json';
import aimObstetricHemorrhage from './aim-obstetric-hemorrhage.json';
import aimSepsis from './aim-sepsis.json';
import aimSevereHypertension from './aim-severe-hypertension.json';
import amnioticFluidEmbolism from './amniotic-fluid-embolism.json';
import anaphylaxis from './anaphylaxis.json';
import cordProlapse from './cord-prolapse.json';
import diabeticKetoacidosis from './diabetic-ketoacidosis.json';
import eclampsia from './eclampsia.json';
import failedAirway from './failed-airway.json';
import fetalBradycardia from './fetal-bradycardia.json';
import highNeuraxialBlock from './high-neuraxial-block.json';
import impactedFetalHead from './impacted-fetal-head.json';
import localAnestheticToxicity from './local-anesthetic-toxicity.json';
import magnesiumToxicity from './magnesium-toxicity.json';
import malignantHyperthermia from './malignant-hyperthermia.json';
import massiveTransfusion from './massive-transfusion.json';
import maternalCardiacArrest from './maternal-cardiac-arrest.json';
import maternalSepsis from './maternal-sepsis.json';
import maternalStroke from './maternal-stroke.json';
import neonatalResuscitation from './neonatal-resuscitation.json';
import opioidOverdose from './opioid-overdose.json';
import placentaAccreta from './placenta-accreta.json';
import placentalAbruption from './placental-abruption.json';
import postpartumHemorrhage from './postpartum-hemorrhage.json';
import pulmonaryEmbolism from './pulmonary-embolism.json';
import severeHypertension from './severe-hypertension.json';
import shoulderDystocia from './shoulder-dystocia.json';
import thyroidStorm from './thyroid-storm.json';
import transfusionReaction from './transfusion-reaction.json';
import uterineInversion from './uterine-inversion.json';
import uterineRupture from './uterine-rupture.json';
import vaginalBreech from './vaginal-breech.json';

const careBundleFiles: Pick<CareBundle, 'id'>[] = [
  acuteHeartFailure,
  aimObstetricHemorrhage,
  aimSepsis,
  aimSevereHypertension,
  amnioticFluidEmbolism,
  anaphylaxis,
  cordProlapse,
  diabeticKetoacidosis,
  eclampsia,
  failedAirway,
  fetalBradycardia,
  highNeuraxialBlock,
  impactedFetalHead,
  localAnestheticToxicity,
  magnesiumToxicity,
  malignantHyperthermia,
  massiveTransfusion,
  maternalCardiacArrest,
  maternalSepsis,
  maternalStroke,
  neonatalResuscitation,
  opioidOverdose,
  placentaAccreta,
  placentalAbruption,
  postpartumHemorrhage,
  pulmonaryEmbolism,
  severeHypertension,
  shoulderDystocia,
  thyroidStorm,
  transfusionReaction,
  uterineInversion,
  uterineRupture,
  vaginalBreech,
];

/** content.test.ts validates every file against careBundleSchema. */
export const careBundles = careBundleFiles as CareBundle[];

export const getCareBundle = (careBundleId: string): CareBundle => {
  const careBundle = careBundles.find(entry => entry.id === careBundleId);
  if (!careBundle) {
    throw new Error(`careBundleId '${careBundleId}' is not in the content`);
  }
  return careBundle;
};
