"""Applies changes to the records that are keyed by user: favorites and preferences."""

from replydeck.accounts.models import Preferences
from replydeck.sync.batch import Batch
from replydeck.sync.changes import FavoriteSet, PreferencesSet
from replydeck.sync.models import ChangeOutcome, RejectionCode
from replydeck.sync.resolution import Resolution, reject_change
from replydeck.templates.models import Favorite


def set_favorite(batch: Batch, change: FavoriteSet) -> Resolution:
    template = batch.templates.get(change.id)
    if template is None or template.deleted or not batch.is_visible(template):
        if change.deleted:
            return Resolution(ChangeOutcome.APPLIED)
        return reject_change(RejectionCode.TEMPLATE_NOT_FOUND)

    stored = batch.favorites[change.id].get(batch.user_id)
    outcome = batch.resolve_conflict(change, stored)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        return Resolution(outcome)

    favorite = stored or Favorite(
        company_id=batch.company.id, user_id=batch.user_id, template_id=change.id
    )
    batch.favorites[change.id][batch.user_id] = favorite
    batch.write_version(favorite, change.updated_at)
    if stored is None or stored.deleted:
        favorite.created_at = favorite.updated_at
    favorite.deleted = change.deleted
    return Resolution(outcome, favorite.updated_at)


def set_preferences(batch: Batch, change: PreferencesSet) -> Resolution:
    outcome = batch.resolve_conflict(change, batch.preferences)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        return Resolution(outcome)

    preferences = batch.preferences or Preferences(user_id=batch.user_id)
    batch.preferences = preferences
    preferences.tone = change.tone
    preferences.output_language = change.output_language
    preferences.emoji_range = change.emoji_range
    batch.write_version(preferences, change.updated_at)
    return Resolution(outcome, preferences.updated_at)
