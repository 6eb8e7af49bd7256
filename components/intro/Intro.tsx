import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';
import { PANEL_COUNT, Panels } from './Panels';
import { PermissionExplainer } from './PermissionExplainer';
import { TrialOffer } from './TrialOffer';

/** The steps count from 0: one for each panel, and then these. */
const EXPLAINER_STEP = PANEL_COUNT;
const OFFER_STEP = EXPLAINER_STEP + 1;

export function Intro(): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (step > 0) return device.onBackPress(() => setStep(step - 1));
  }, [device, step]);

  if (step === OFFER_STEP) {
    return <TrialOffer onDone={() => dispatch(settingsChanged({ hasSeenIntro: true }))} />;
  }
  if (step === EXPLAINER_STEP) return <PermissionExplainer onDone={() => setStep(OFFER_STEP)} />;
  return <Panels page={step} onPageChange={setStep} onDone={() => setStep(EXPLAINER_STEP)} />;
}
