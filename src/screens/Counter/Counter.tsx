import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraProblem } from '../../components/fobs/CameraNotice';
import { HeldBadge } from '../../components/fobs/HeldBadge';
import { Banner, ConfirmDialog, Screen } from '../../components/ui';
import { useRemote } from '../../hooks/useRemote';
import { useListHeldFobsQuery } from '../../store/api/counter';
import { CodeStep } from './CodeStep';
import { FobStep } from './FobStep';
import { OutcomeButtons } from './OutcomeButtons';
import { OutcomeView } from './OutcomeView';
import { useAndroidBack } from './useAndroidBack';
import { useVisit } from './useVisit';
import { NEXT_VISITOR } from './visit';

export function Counter(): ReactElement {
  const { t } = useTranslation('counter');
  const shelf = useRemote(useListHeldFobsQuery()).data;
  const flow = useVisit();
  const { visit, busy, goTo } = flow;
  // It outlasts a visit, so that a refused camera isn't asked for at each one.
  const [cameraProblem, setCameraProblem] = useState<CameraProblem | null>(
    null,
  );
  const [askingToLeave, setAskingToLeave] = useState(false);

  function startOver(): void {
    if (busy) return;
    if (visit.stage === 'unknown') setAskingToLeave(true);
    else goTo(NEXT_VISITOR);
  }
  const codeKept = visit.stage === 'fob' && visit.code !== '';
  useAndroidBack(visit.stage !== 'fob' || codeKept, startOver);

  const outcome = visit.stage !== 'fob' && visit.stage !== 'code' && visit;
  return (
    <Screen
      // Each stage starts at the top, so a verdict is never scrolled out of view.
      key={visit.stage}
      title={t('title')}
      actions={shelf && <HeldBadge shelf={shelf} />}
      footer={
        outcome && (
          <OutcomeButtons
            outcome={outcome}
            flow={flow}
            onStartOver={startOver}
          />
        )
      }
    >
      {codeKept && (
        <Banner
          tone="neutral"
          message={t('fob.codeKept')}
          action={{ label: t('startOver'), onPress: startOver }}
        />
      )}
      {visit.stage === 'fob' && (
        <FobStep
          cameraProblem={cameraProblem}
          onCameraProblem={setCameraProblem}
          onFob={(fobCode) =>
            goTo({ stage: 'code', fobCode, code: visit.code })
          }
        />
      )}
      {visit.stage === 'code' && (
        <CodeStep
          fobCode={visit.fobCode}
          initialCode={visit.code}
          busy={busy}
          onCheck={flow.check}
          onChangeFob={(code) => goTo({ stage: 'fob', code })}
        />
      )}
      {outcome && <OutcomeView outcome={outcome} busy={busy} />}
      <ConfirmDialog
        danger
        visible={askingToLeave}
        title={t('abandon.title')}
        body={t('abandon.body')}
        confirmLabel={t('abandon.confirm')}
        cancelLabel={t('abandon.cancel')}
        onCancel={() => setAskingToLeave(false)}
        onConfirm={() => {
          setAskingToLeave(false);
          goTo(NEXT_VISITOR);
        }}
      />
    </Screen>
  );
}
