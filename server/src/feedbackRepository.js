// Each function takes a `database` with pg's `query(sql, values)`.
import { FEEDBACK_RETENTION_DAYS } from '../../src/domain/feedbackPayload.js';

/** PostgreSQL's text type can hold neither a lone surrogate nor NUL, so each becomes U+FFFD. */
function replaceUnstorableCharacters(text) {
  return text.toWellFormed().replaceAll('\0', '\ufffd');
}

/** Resolves once a row with `payload.id` is committed. An existing row is left unchanged. */
export async function insertFeedback(database, payload) {
  await database.query(
    `INSERT INTO feedback (id, category, message, chapter_id, question_id, app_version, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [
      payload.id,
      payload.category,
      replaceUnstorableCharacters(payload.message),
      payload.chapterId,
      payload.questionId,
      payload.appVersion,
      payload.createdAt,
    ],
  );
}

/** Resolves to the number of deleted rows. */
export async function deleteExpiredFeedback(database) {
  const { rowCount } = await database.query(
    'DELETE FROM feedback WHERE received_at < now() - make_interval(days => $1)',
    [FEEDBACK_RETENTION_DAYS],
  );
  return rowCount;
}

/** Resolves to `{ fields, rows }`: the column names, and every message, newest first. */
export async function selectAllFeedback(database) {
  const { fields, rows } = await database.query(
    `SELECT received_at AS "receivedAt", category, message, chapter_id AS "chapterId",
       question_id AS "questionId", app_version AS "appVersion", created_at AS "createdAt", id
     FROM feedback
     ORDER BY received_at DESC, id`,
  );
  return { fields: fields.map((field) => field.name), rows };
}
