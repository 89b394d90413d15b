import type { Sequelize } from 'sequelize';
import { AccessCode, initAccessCode } from './AccessCode';
import { CounterPress, initCounterPress } from './CounterPress';
import { Fob, initFob } from './Fob';
import { Key, initKey } from './Key';
import { Movement, initMovement } from './Movement';
import { Notification, initNotification } from './Notification';
import { Partner, initPartner } from './Partner';
import {
  PartnerApplication,
  initPartnerApplication,
} from './PartnerApplication';
import { Payment, initPayment } from './Payment';
import { Session, initSession } from './Session';
import { SignInLink, initSignInLink } from './SignInLink';
import { Subscription, initSubscription } from './Subscription';
import { User, initUser } from './User';

export {
  AccessCode,
  CounterPress,
  Fob,
  Key,
  Movement,
  Notification,
  Partner,
  PartnerApplication,
  Payment,
  Session,
  SignInLink,
  Subscription,
  User,
};

/** The migrations define the tables and their constraints; these only map them. */
export function initModels(db: Sequelize): void {
  initAccessCode(db);
  initCounterPress(db);
  initFob(db);
  initKey(db);
  initMovement(db);
  initNotification(db);
  initPartner(db);
  initPartnerApplication(db);
  initPayment(db);
  initSession(db);
  initSignInLink(db);
  initSubscription(db);
  initUser(db);

  Key.belongsTo(Partner, { as: 'homePartner', foreignKey: 'homePartnerId' });
  Key.belongsTo(Partner, {
    as: 'currentPartner',
    foreignKey: 'currentPartnerId',
  });
}
