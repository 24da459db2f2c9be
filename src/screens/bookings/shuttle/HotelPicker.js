import { findBaseCents } from '@waslet/core/bookings/fare.js';
import { ListRow } from '../../../components/ui/ListRow';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { formatMoney } from '../../../utils/formatMoney';
import { LocationList } from '../LocationList';
import { PickerModal } from '../PickerModal';

/** Chooses one of the hotels of `shuttle`. Each shows its fare to `terminalId`. */
export function HotelPicker({ shuttle: { hotels, fares }, terminalId, selectedId, onSelect, onClose }) {
  const { t } = useTextFormat();

  function renderHotel(hotel) {
    const isSelected = hotel.id === selectedId;
    const fare = t('bookings.shuttle.perPassenger', {
      price: formatMoney(findBaseCents(fares, terminalId, hotel.zone)),
    });
    return (
      <ListRow
        testID="picker-row"
        icon={isSelected ? 'check' : 'hotel'}
        tone={isSelected ? 'green' : 'blue'}
        title={hotel.name}
        subtitle={[hotel.locality, fare].filter(Boolean).join(' · ')}
        trailing={null}
        onPress={() => onSelect(hotel)}
      />
    );
  }

  return (
    <PickerModal title={t('bookings.hotels.title')} onClose={onClose}>
      <LocationList
        locations={hotels}
        searchLabel={t('bookings.hotels.search')}
        emptyMessage={t('bookings.hotels.noMatch')}
        renderLocation={renderHotel}
      />
    </PickerModal>
  );
}
