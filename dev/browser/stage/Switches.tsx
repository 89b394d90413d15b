import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import type { Permission } from '../../../src/services/permission';
import { CITY_CENTRES } from '../../cities';
import type { StandInPhone } from '../../standIns/phone';
import type { Cell } from '../../standIns/signals';
import { useCell } from '../useCell';
import { phoneName, SIDES, type Phones } from './phones';
import { Section } from './Section';

const PERMISSIONS: Record<string, Permission> = {
  Allowed: 'granted',
  Denied: 'askable',
  Blocked: 'blocked',
};

interface ChoiceProps<Value> {
  name: string;
  cell: Cell<Value>;
  options: Record<string, NoInfer<Value>>;
}

function Choice<Value>({
  name,
  cell,
  options,
}: ChoiceProps<Value>): ReactElement {
  return (
    <select
      aria-label={name}
      value={JSON.stringify(useCell(cell))}
      onChange={({ target }) => cell.set(JSON.parse(target.value) as Value)}
    >
      {Object.entries(options).map(([label, value]) => (
        <option key={label} value={JSON.stringify(value)}>
          {label}
        </option>
      ))}
    </select>
  );
}

export function Switches({ phones }: { phones: Phones }): ReactElement {
  function row<Value>(
    title: string,
    cellOf: (phone: StandInPhone) => Cell<Value>,
    options: Record<string, NoInfer<Value>>,
  ): ReactElement {
    return (
      <tr>
        <th scope="row">{title}</th>
        {SIDES.map((side) => (
          <td key={side}>
            <Choice
              name={`${title} on ${phoneName(side)}`}
              cell={cellOf(phones[side])}
              options={options}
            />
          </td>
        ))}
      </tr>
    );
  }

  return (
    <Section icon={SlidersHorizontal} title="Switches">
      <table>
        <thead>
          <tr>
            <td />
            {SIDES.map((side) => (
              <th key={side} scope="col">
                {side}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {row('Camera', ({ scanner }) => scanner.permission, PERMISSIONS)}
          {row('Location', ({ location }) => location.permission, PERMISSIONS)}
          {row('Position', ({ location }) => location.position, {
            ...CITY_CENTRES,
            Unknown: null,
          })}
          {row('Notifications', ({ notifier }) => notifier.permission, {
            Allowed: 'granted',
            'Not asked yet': 'askable',
            Blocked: 'blocked',
          })}
          {row('Next purchase', ({ billing }) => billing.outcome, {
            Succeeds: 'success',
            'Is cancelled': 'cancel',
            Fails: 'failure',
          })}
        </tbody>
      </table>
    </Section>
  );
}
