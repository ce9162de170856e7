import {Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useWorkspace';

/** What is unusual about `sale`: a void, refunds, a refusal, and for managers the flags of a queued sale. */
export function SaleNotices({sale}) {
  const {formatInstant, formatMoney} = useFormatters();
  const canSeeFlags = usePermission('void_sales');

  function describePriceDifferences() {
    return sale.lines
      .filter(line => line.unitPrice !== line.listPrice)
      .map(
        line =>
          `${line.name}: charged ${formatMoney(line.unitPrice)}, listed at ${formatMoney(line.listPrice)} when it synced`,
      )
      .join('\n');
  }

  return (
    <>
      {sale.status === 'voided' && (
        <Notice
          tone="danger"
          icon="cancel"
          message={`Voided by ${sale.voidedByName} at ${formatInstant(sale.voidedAt, 'time')}`}
          detail={sale.voidReason}
        />
      )}
      {sale.refunds?.map(({id, total, authorName, reason, restock}) => (
        <Notice
          key={id}
          tone="rose"
          icon="cash-refund"
          message={`${formatMoney(total)} refunded by ${authorName ?? 'the online shop'}`}
          detail={`${reason} · ${restock ? 'back in stock' : 'not restocked'}`}
        />
      ))}
      {sale.status === 'refused' && (
        <Notice tone="danger" message="The server didn’t accept this sale" detail={sale.refusalMessage} />
      )}
      {canSeeFlags && sale.hasPriceMismatch && (
        <Notice
          tone="indigo"
          icon="flag-outline"
          message="Sold offline at a different price or tax"
          detail={describePriceDifferences()}
        />
      )}
      {canSeeFlags && sale.senderName && (
        <Notice
          tone="indigo"
          icon="flag-outline"
          message="Synced by someone else"
          detail={`${sale.cashierName} made this sale offline. It was sent while ${sale.senderName} was signed in.`}
        />
      )}
    </>
  );
}
