import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import type { Presented } from '../../../core/api/counter';
import {
  useConfirmCodeMutation,
  useValidateCodeMutation,
  type Press,
} from '../../store/api/counter';
import { toFailure } from '../../store/failure';
import {
  afterFailedCheck,
  afterFailedConfirm,
  NEXT_VISITOR,
  type Confirmable,
  type Outcome,
  type Visit,
} from './visit';

/** A new press, unless it carries the key of one that got no answer. */
type Attempt = Presented & Partial<Press>;

export interface VisitFlow {
  visit: Visit;
  /** A call is under way. Until it ends, the visit takes no other step. */
  busy: boolean;
  goTo: (visit: Visit) => void;
  check: (attempt: Attempt) => void;
  confirm: (outcome: Confirmable) => void;
}

const pressOf = ({
  fobCode,
  code,
  idempotencyKey = nanoid(),
}: Attempt): Press => ({
  fobCode,
  code,
  idempotencyKey,
});

/** The visitor's code lives here and never in the store, and no call is queued. */
export function useVisit(): VisitFlow {
  const [validateCode] = useValidateCodeMutation();
  const [confirmCode] = useConfirmCodeMutation();
  const [state, setState] = useState({ visit: NEXT_VISITOR, busy: false });
  const calling = useRef(false);

  function call(work: () => Promise<Outcome>): void {
    if (calling.current) return;
    calling.current = true;
    setState(({ visit }) => ({ visit, busy: true }));
    void work().then((visit) => {
      calling.current = false;
      setState({ visit, busy: false });
    });
  }

  async function check(attempt: Attempt): Promise<Outcome> {
    const press = pressOf(attempt);
    try {
      const approval = await validateCode(press).unwrap();
      return { stage: 'approved', code: press.code, ...approval };
    } catch (caught) {
      return afterFailedCheck(press, toFailure(caught));
    }
  }

  async function confirm(outcome: Confirmable): Promise<Outcome> {
    const press = pressOf(outcome);
    try {
      return { stage: 'recorded', ...(await confirmCode(press).unwrap()) };
    } catch (caught) {
      return afterFailedConfirm(outcome, press, toFailure(caught));
    }
  }

  return {
    ...state,
    goTo(visit) {
      if (!calling.current) setState({ visit, busy: false });
    },
    check: (attempt) => call(() => check(attempt)),
    confirm: (outcome) => call(() => confirm(outcome)),
  };
}
