import { DataTypes } from 'sequelize';

export function defineModels(sequelize) {
  const Account = sequelize.define('Account', {
    uid: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    phoneHash: { type: DataTypes.TEXT, allowNull: false },
  });

  const VerificationCode = sequelize.define('VerificationCode', {
    phoneHash: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: { type: DataTypes.TEXT, allowNull: false },
    attemptCount: { type: DataTypes.INTEGER, allowNull: false },
    expiresAt: { type: DataTypes.DATE, allowNull: false },
  });

  const RateLimitCounter = sequelize.define('RateLimitCounter', {
    key: { type: DataTypes.STRING, primaryKey: true },
    points: { type: DataTypes.INTEGER, allowNull: false },
    // The end of the window, in milliseconds since the epoch.
    expire: { type: DataTypes.BIGINT, allowNull: false },
  });

  return { Account, VerificationCode, RateLimitCounter };
}
