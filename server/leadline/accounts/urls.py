from django.urls import path

from leadline.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/session", views.SessionView.as_view()),
]
