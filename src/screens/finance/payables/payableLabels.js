export const PAYABLE_KINDS = {
  expense: {label: 'Expense', icon: 'file-document-outline', tone: 'warning'},
  stock: {label: 'Stock', icon: 'truck-outline', tone: 'primary'},
};

export function selectPayableBadge({status, dueDate}, today) {
  if (status === 'paid') {
    return {label: 'Paid', tone: 'success'};
  }
  return dueDate < today ? {label: 'Overdue', tone: 'danger'} : {label: 'To pay', tone: 'warning'};
}
