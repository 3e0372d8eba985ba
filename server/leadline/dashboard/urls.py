from django.urls import path

from leadline.dashboard import views

urlpatterns = [path("dashboard", views.DashboardView.as_view())]
