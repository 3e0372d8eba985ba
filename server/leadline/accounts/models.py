from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from leadline.core.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    """A person who has signed in. `email` is stored in lower case."""

    email = models.EmailField(unique=True)
    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"


class SignInCode(models.Model):
    """The latest code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    guess_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class Session(BaseModel):
    """One issued token, identified by its `jti` claim. Deleting the row revokes the token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField()
