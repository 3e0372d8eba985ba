"""Calls and SMS over a SIP trunk, through the Asterisk that deploy/asterisk configures."""
