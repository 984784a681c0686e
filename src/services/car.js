/** Vehicles, their odometer readings and their services. */
import { formatKm } from '../i18n/car';
import { formatDay } from '../i18n/format';
import { t } from '../i18n/index';
import { isLatestService, nextService, withService, withoutLatestService } from '../rules/car';
import { marksAfter } from '../rules/doneMarks';
import { needsReading, readingAgainst, withReading, withoutLatestReading } from '../rules/odometer';
import { Refusal } from '../utils/refusal';
import { stampOf } from '../utils/stamp';
import { existing } from './items';

function refuseMisfit(vehicle, reading, field) {
  const other = readingAgainst(vehicle, reading);
  if (!other) return;
  throw new Refusal(other.km > reading.km ? 'car.readingTooLow' : 'car.readingTooHigh', {
    field,
    km: formatKm(other.km),
    date: formatDay(other.date, 'plain'),
  });
}

function refuseLowerThanLast({ lastDate, lastKm }, { date, km }) {
  if (lastDate === null || date <= lastDate || km >= (lastKm ?? 0)) return;
  throw new Refusal('car.serviceTooLow', { field: 'km', km: formatKm(lastKm) });
}

export function createCar({ records, items, time, notices, clock }) {
  const today = () => time.getState().today;
  const stamped = (record) => ({ ...record, updatedAt: stampOf(clock) });

  function refuseFuture(date, field) {
    if (date > today()) throw new Refusal('validation.inFuture', { field });
  }

  /** Seeing to something that was due keeps its row on Today, checked, for the rest of the day. */
  const marksIf = (wasDue, household, { id }) =>
    wasDue ? [marksAfter(household, { id, date: today() }, true, stampOf(clock))] : [];

  /** The records that a reading changes. One that contradicts the others is refused at `field`. */
  function afterReading(household, vehicle, reading, field) {
    refuseMisfit(vehicle, reading, field);
    return {
      vehicles: [stamped(withReading(vehicle, reading))],
      doneMarks: marksIf(needsReading(vehicle, today()), household, vehicle),
    };
  }

  /** A service at a higher odometer is a reading too. */
  const afterServiceAt = (household, vehicle, reading, field) =>
    reading.date && reading.km > vehicle.odometerKm
      ? afterReading(household, vehicle, reading, field)
      : { doneMarks: [] };

  function storingItem(household, item) {
    refuseFuture(item.lastDate, 'lastDate');
    const vehicle = existing(household, 'vehicles', item.vehicleId);
    const last = { date: item.lastDate, km: item.lastKm };
    const put = afterServiceAt(household, vehicle, last, 'lastKm');
    return { put: { ...put, serviceItems: [stamped(item)] } };
  }

  return {
    addVehicle({ name, odometerKm }) {
      const odometerHistory = [{ date: today(), km: odometerKm }];
      return items.add('vehicles', { name, odometerKm, odometerHistory });
    },

    /** Once a vehicle exists, its odometer changes through readings only. */
    renameVehicle: (id, { name }) => items.update('vehicles', id, { name }),

    recordReading: (vehicleId, reading) =>
      records.change((household) => {
        refuseFuture(reading.date, 'date');
        const vehicle = existing(household, 'vehicles', vehicleId);
        return { put: afterReading(household, vehicle, reading, 'km') };
      }),

    removeLatestReading: (vehicleId) => items.revise('vehicles', vehicleId, withoutLatestReading),

    addServiceItem: (vehicleId, fields) =>
      records.change((household) => storingItem(household, items.draft({ ...fields, vehicleId }))),

    updateServiceItem: (id, fields) =>
      records.change((household) =>
        storingItem(household, { ...existing(household, 'serviceItems', id), ...fields }),
      ),

    async logService({ serviceItemId, ...log }) {
      await records.change((household) => {
        const item = existing(household, 'serviceItems', serviceItemId);
        const vehicle = existing(household, 'vehicles', item.vehicleId);
        refuseFuture(log.date, 'date');
        refuseLowerThanLast(item, log);
        const put = afterServiceAt(household, vehicle, log, 'km');
        if (isLatestService(item, log.date)) {
          put.serviceItems = [stamped(withService(item, log))];
          put.doneMarks.push(
            ...marksIf(nextService(item, vehicle, today()).overdue, household, item),
          );
        }
        return { put };
      });
      const item = existing(records.getState(), 'serviceItems', serviceItemId);
      if (!isLatestService(item, log.date)) notices.tell(t('car.olderService'));
    },

    takeBackService: (id) => items.revise('serviceItems', id, withoutLatestService),
  };
}
