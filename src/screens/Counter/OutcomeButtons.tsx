import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { usePhoneSize } from '../../theme';
import type { VisitFlow } from './useVisit';
import {
  afterRemedy,
  NEXT_VISITOR,
  REMEDIES,
  type Outcome,
  type Remedy,
} from './visit';

interface NextStep {
  label: Remedy | 'confirm' | 'common:tryAgain';
  take: () => void;
}

function nextStep(outcome: Outcome, flow: VisitFlow): NextStep {
  switch (outcome.stage) {
    case 'approved':
      return { label: 'confirm', take: () => flow.confirm(outcome) };
    case 'unknown':
      return { label: 'common:tryAgain', take: () => flow.confirm(outcome) };
    case 'unverified':
      return { label: 'common:tryAgain', take: () => flow.check(outcome) };
    case 'recorded':
      return { label: 'nextVisitor', take: () => flow.goTo(NEXT_VISITOR) };
    case 'refused': {
      const remedy = REMEDIES[outcome.refusal.error];
      return {
        label: remedy,
        take: () => flow.goTo(afterRemedy(remedy, outcome)),
      };
    }
  }
}

interface Props {
  outcome: Outcome;
  flow: VisitFlow;
  onStartOver: () => void;
}

export function OutcomeButtons({
  outcome,
  flow,
  onStartOver,
}: Props): ReactElement {
  const { t } = useTranslation(['counter', 'common']);
  const { short } = usePhoneSize();
  const { label, take } = nextStep(outcome, flow);
  return (
    <>
      <Button deliberate label={t(label)} busy={flow.busy} onPress={take} />
      {label !== 'nextVisitor' && (
        <Button
          variant="text"
          compact={short}
          label={t(label === 'confirm' ? 'common:cancel' : 'startOver')}
          disabled={flow.busy}
          onPress={onStartOver}
        />
      )}
    </>
  );
}
