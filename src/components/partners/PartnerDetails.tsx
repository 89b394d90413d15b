import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import type { Partner } from '../../../core/api/partners';
import { Note } from '../ui';

/** Where a shop is, and when it is open. */
export function PartnerDetails({
  partner,
}: {
  partner: Partner;
}): ReactElement {
  return (
    <>
      <Note icon={MapPin}>{`${partner.address}, ${partner.city}`}</Note>
      <Note icon={Clock}>{partner.hours}</Note>
    </>
  );
}
