import { getSeason } from './seasons';

it.each([
  [[12, 1, 2], 'winter', 'summer'],
  [[3, 4, 5], 'spring', 'autumn'],
  [[6, 7, 8], 'summer', 'winter'],
  [[9, 10, 11], 'autumn', 'spring'],
])('treats months %j as %s in the north and %s in the south', (months, northern, southern) => {
  for (const month of months) {
    expect([getSeason(month, 51), getSeason(month, -34)]).toEqual([northern, southern]);
  }
});
