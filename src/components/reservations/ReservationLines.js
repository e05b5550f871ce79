import { useTranslation } from 'react-i18next';

import { formatLine, isOpen } from '../../utils/reservations';
import Card from '../Card';
import Divider from '../Divider';
import PriceRow from './PriceRow';

const ReservationLines = ({ reservation }) => {
  const { t } = useTranslation('reservations');

  return (
    <Card>
      {reservation.lines.map(line => (
        <PriceRow
          key={line.productId}
          label={formatLine(line)}
          cents={line.qty * line.priceCents}
        />
      ))}
      <Divider />
      <PriceRow
        variant="bodyStrong"
        label={t(isOpen(reservation) ? 'toPay' : 'total')}
        cents={reservation.totalCents}
      />
    </Card>
  );
};

export default ReservationLines;
