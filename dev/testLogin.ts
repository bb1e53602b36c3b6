/** For the fake backend and the development database only. */
export const TEST_LOGIN = { username: 'riverside', password: 'riverside-demo' };
export const TEST_INSTITUTION_NAME = 'Riverside Labor and Delivery';
