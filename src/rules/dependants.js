/** For an item that others belong to: their `kind`, and their `field` that names the item. */
export const DEPENDANTS = {
  vehicles: { kind: 'serviceItems', field: 'vehicleId' },
  timetables: { kind: 'slots', field: 'timetableId' },
};
