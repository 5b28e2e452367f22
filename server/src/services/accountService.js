export function createAccountService({ database, smsQuota }) {
  const { Account, VerificationCode } = database.models;

  /** Deletes every row tied to the account or its number. Does nothing if `uid` has no account. */
  async function deleteAccount(uid) {
    const account = await database.runQueries(() => Account.findByPk(uid));
    if (!account) {
      return;
    }
    const { phoneHash } = account;
    await database.runLockedTransaction(phoneHash, async transaction => {
      const deletedCount = await Account.destroy({ where: { uid }, transaction });
      // After a concurrent deletion, the number's rows belong to a new verification.
      if (deletedCount > 0) {
        await VerificationCode.destroy({ where: { phoneHash }, transaction });
        await smsQuota.deletePhoneCounters(phoneHash, transaction);
      }
    });
  }

  return { deleteAccount };
}
