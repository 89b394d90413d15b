import { useRef, useState } from 'react';
import type { Code } from '../../../core/api/codes';
import type { KeyDetail } from '../../../core/api/keys';
import {
  useIssueCodeMutation,
  useRevokeCodeMutation,
} from '../../store/api/codes';
import { useLazyGetKeyQuery } from '../../store/api/keys';
import { isNoConnection } from '../../store/failure';
import type { CodeRequest } from './draft';

interface Attempt {
  request: CodeRequest;
  /** What the key had before it. */
  codes: Code[];
}

interface CodeIssuer {
  /** Gives the new code's id, or null if no answer came. A refusal rejects. */
  issue: (request: CodeRequest) => Promise<string | null>;
  issued: boolean;
  unanswered: boolean;
}

function cameOf({ request, codes }: Attempt, code: Code): boolean {
  return (
    !codes.some(({ id }) => id === code.id) &&
    code.status === 'active' &&
    code.type === request.type &&
    code.validFrom === (request.validFrom ?? code.validFrom) &&
    code.expiresAt === request.expiresAt &&
    code.allowReturn === request.allowReturn &&
    code.recipientNickname === (request.recipientNickname || null)
  );
}

/**
 * A lost reply leaves a code that holds a transaction and whose characters
 * nobody has. The next try revokes it first.
 */
export function useIssueCode(key: KeyDetail, offline: boolean): CodeIssuer {
  const [issueCode, { isSuccess: issued }] = useIssueCodeMutation();
  const [revokeCode] = useRevokeCodeMutation();
  const [getKey] = useLazyGetKeyQuery();
  const [unanswered, setUnanswered] = useState(false);
  const inDoubt = useRef<Attempt>(null);

  async function undo(attempt: Attempt): Promise<Code[]> {
    const { codes } = await getKey(key.id).unwrap();
    const lost = codes.find((code) => cameOf(attempt, code));
    if (lost) await revokeCode({ keyId: key.id, codeId: lost.id }).unwrap();
    return codes;
  }

  async function send(request: CodeRequest): Promise<string> {
    // Beside a list that is out of date, another phone's code could pass for ours.
    const listed = offline ? null : key.codes;
    const codes = inDoubt.current ? await undo(inDoubt.current) : listed;
    const call = issueCode({ keyId: key.id, ...request });
    const { error } = await call;
    inDoubt.current =
      codes && isNoConnection(error) ? { request, codes } : null;
    return (await call.unwrap()).id;
  }

  return {
    issued,
    unanswered: unanswered && !issued,
    issue: (request) =>
      send(request).catch((caught: unknown) => {
        setUnanswered(isNoConnection(caught));
        if (!isNoConnection(caught)) throw caught;
        return null;
      }),
  };
}
