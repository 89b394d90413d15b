import { useTranslation } from 'react-i18next';

interface PartnerWords {
  /** "450 m", "1.4 km" or "25 km". */
  distance: (km: number) => string;
  /** "12 free" or "Full". */
  slots: (freeSlots: number) => string;
}

export function usePartnerWords(): PartnerWords {
  const { t } = useTranslation('partners');
  return {
    distance(km) {
      const metres = Math.round(km * 100) * 10;
      return metres < 1000
        ? t('metres', { distance: metres })
        : t('kilometres', { distance: Number(km.toFixed(km < 10 ? 1 : 0)) });
    },
    slots: (count) => (count > 0 ? t('free', { count }) : t('full')),
  };
}
