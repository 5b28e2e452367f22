import { DataTypes } from 'sequelize';

export async function up({ context: { queryInterface, transaction } }) {
  await queryInterface.createTable(
    'accounts',
    {
      uid: { type: DataTypes.UUID, primaryKey: true },
      phone_hash: { type: DataTypes.TEXT, allowNull: false, unique: true },
    },
    { transaction },
  );

  await queryInterface.createTable(
    'verification_codes',
    {
      phone_hash: { type: DataTypes.TEXT, primaryKey: true },
      code_hash: { type: DataTypes.TEXT, allowNull: false },
      attempt_count: { type: DataTypes.INTEGER, allowNull: false },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );

  // rate-limiter-flexible requires these column names in this order.
  await queryInterface.createTable(
    'rate_limit_counters',
    {
      key: { type: DataTypes.STRING, primaryKey: true },
      points: { type: DataTypes.INTEGER, allowNull: false },
      expire: { type: DataTypes.BIGINT, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.addIndex('rate_limit_counters', ['expire'], { transaction });
}
