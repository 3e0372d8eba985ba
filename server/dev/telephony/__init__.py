"""Fake telephony. It scripts what customers say and how the line behaves, and nothing else."""

from dev.telephony.provider import FakeTelephonyProvider

__all__ = ["FakeTelephonyProvider"]
