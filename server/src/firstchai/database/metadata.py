"""The complete schema. Importing a models module registers its tables."""

import firstchai.audio.models
import firstchai.console.models
import firstchai.delivery.models
import firstchai.editions.models
import firstchai.jobs.models
import firstchai.leagues.models
import firstchai.pipeline.feeds.models
import firstchai.pipeline.models
import firstchai.quizzes.models
import firstchai.rate_limits.models
import firstchai.users.models
import firstchai.users.push_registration
import firstchai.voices.models  # noqa: F401
from firstchai.database.base import Model

metadata = Model.metadata
